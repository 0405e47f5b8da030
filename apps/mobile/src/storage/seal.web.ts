// A browser has no keychain. The preview's content security policy guards the token instead.

export async function seal(secret: string): Promise<string> {
  return secret;
}

export async function unseal(sealed: string): Promise<string> {
  return sealed;
}
