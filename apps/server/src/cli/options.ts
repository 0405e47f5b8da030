import { InvalidArgumentError, Option } from 'commander';

export function parsePort(text: string): number {
  if (/^\d{1,5}$/.test(text) && Number(text) <= 65_535) return Number(text);
  throw new InvalidArgumentError('It must be a whole number from 0 to 65535.');
}

export function databaseOption(description: string): Option {
  return new Option('--database <where>', description)
    .env('DATABASE_URL')
    .default('smart-mattress.db')
    .argParser((text: string) => {
      // SQLite would take an empty name for a temporary database, and lose everything at exit.
      if (text.trim() === '') throw new InvalidArgumentError('It must not be empty.');
      return text;
    });
}
