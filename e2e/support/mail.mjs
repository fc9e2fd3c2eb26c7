import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect } from '@playwright/test';
import PostalMime from 'postal-mime';

/** Resolves to every mail that `server` has sent, as `{to, subject, text}`. */
export async function listMail({ mailDirectory }) {
  const fileNames = await readdir(mailDirectory);
  return Promise.all(
    fileNames.map(async (fileName) => {
      const { to, subject, text } = await PostalMime.parse(await readFile(join(mailDirectory, fileName)));
      return { to: to?.[0].address, subject, text };
    }),
  );
}

/** Resolves to the first mail to the address `to` whose subject matches the regular expression `subject`. */
export async function waitForMail(server, { to, subject = /./ }) {
  const findMail = async () =>
    (await listMail(server)).find((mail) => mail.to === to && subject.test(mail.subject));
  await expect.poll(findMail, `a mail to ${to} with a subject matching ${subject}`).toBeDefined();
  return findMail();
}
