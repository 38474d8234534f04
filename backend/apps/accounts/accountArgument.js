import { emailSchema } from '@sureline/core/accounts';
import { z } from 'zod';
import { parseInput } from '../../http/validation.js';
import { findAccountByEmail, findUser } from './users.js';

const argumentSchema = z.object({
  account: z.union([z.uuid(), emailSchema], 'Expected an e-mail address or a user id'),
});

/** Returns the user that an operator command's `<account>` argument names, or throws. */
export async function getAccountArgument(database, emailOrId) {
  const { account } = parseInput(argumentSchema, { account: emailOrId });
  const findAccount = account.includes('@') ? findAccountByEmail : findUser;
  const user = await findAccount(database, account);
  if (!user) throw new Error(`No user matches "${account}".`);
  return user;
}
