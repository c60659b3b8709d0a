import { execFileSync } from 'node:child_process';

import { expect } from '@playwright/test';

import addresses from '@/e2e/support/addresses';

interface Mail {
  subject: string;
  text: string;
  links: string[];
}

export async function callDevServer<Reply>(path: string, init?: RequestInit): Promise<Reply> {
  const response = await fetch(addresses.apiUrl + path, init);
  if (!response.ok) {
    throw new Error(`${path} answered ${response.status}: ${await response.text()}`);
  }
  return (await response.json()) as Reply;
}

/** The mail that the dev server's SMTP inbox received for `email`, oldest first. */
export function listMail(email: string): Promise<Mail[]> {
  return callDevServer(`/dev/mail?to=${encodeURIComponent(email)}`);
}

/** Waits for mail number `mailCount` to `email` and returns its link. */
export async function waitForMailLink(email: string, mailCount = 1): Promise<string> {
  await expect.poll(() => listMail(email)).toHaveLength(mailCount);
  const link = (await listMail(email)).at(-1)?.links.find((url) => url.includes('token='));
  if (link === undefined) {
    throw new Error(`Mail ${mailCount} to ${email} has no link with a token`);
  }
  return link;
}

/** Runs `statement` in psql, as a moderator does, and returns its rows as text. */
export function runSql(statement: string): string {
  const args = [addresses.databaseUrl, '--no-psqlrc', '-qAt', '--command', statement];
  return execFileSync('psql', args, { encoding: 'utf8' }).trim();
}
