#!/usr/bin/env bash
# Installs the package outside the checkout and runs its demo.
#   scripts/check-package.sh        from npm pack's tarball, with this checkout's compiled SQLite
#   scripts/check-package.sh git    from this repository's URL, compiling everything
set -euo pipefail
root=$(cd "$(dirname "$0")/.." && pwd)
scratch=$(mktemp -d)
demo=
trap '[ -z "$demo" ] || kill "$demo"; wait; rm -rf "$scratch"' EXIT

if [ "${1:-}" != git ]; then (cd "$root" && npm pack --silent --pack-destination "$scratch"); fi
cd "$scratch"
echo '{}' >package.json
if [ "${1:-}" = git ]; then
  npm install "git+file://$root"
else
  npm install --ignore-scripts ./*.tgz
  cp -R "$root/node_modules/better-sqlite3/build" node_modules/better-sqlite3/
fi

cli=node_modules/.bin/smart-mattress
[ ! -e node_modules/expo ] || { echo 'The package brings the app’s build tools'; exit 1; }
for command in demo serve simulate backup move-to-postgres; do
  $cli "$command" --help | grep -q "^Usage: smart-mattress $command"
done

$cli demo --port 0 --no-open >demo.log &
demo=$!
timeout 120 sh -c 'until grep -q Password demo.log; do sleep 0.2; done'
node --input-type=module - <<'CHECK'
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';

const log = readFileSync('demo.log', 'utf8');
const [, url, email, password] = /(http:\S+)\/app\/\nEmail: +(\S+)\nPassword: +(\S+)/.exec(log);
const text = async (path, options) => (await fetch(url + path, options)).text();

const script = await text(/src="([^"]+\.js)"/.exec(await text('/app/'))[1]);
const assets = [...script.matchAll(/"(\/app\/assets\/[^"]+\.(?:wasm|ttf|woff2))"/g)];
assert.ok(assets.length > 0, 'the preview names its fonts');
for (const [, path] of assets) assert.doesNotMatch(await text(path), /^(<!doctype|\{"code")/i, path);

const headers = { 'content-type': 'application/json' };
const body = JSON.stringify({ email, password });
const { token } = JSON.parse(await text('/auth/login', { method: 'POST', headers, body }));
const points = JSON.parse(await text('/points', { headers: { authorization: `Bearer ${token}` } }));
assert.ok(points.balance > 0, 'the sample member has points');
console.log(`The installed demo serves the preview and ${points.entries.length} nights.`);
CHECK
