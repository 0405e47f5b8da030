import { InvalidArgumentError, Option } from 'commander';

export function wholeNumber(max: number): (text: string) => number {
  return (text) => {
    const digits = text.normalize('NFKC').trim();
    if (/^\d+$/.test(digits) && Number(digits) <= max) return Number(digits);
    throw new InvalidArgumentError(`It must be a whole number from 0 to ${max}.`);
  };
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

export function portOption(): Option {
  return new Option('--port <number>', 'the port to listen on; 0 takes any free one')
    .default(8080)
    .argParser(wholeNumber(65_535));
}
