import { PLAN_DURATION_DAYS, PLAN_IDS } from '@sureline/core/access';
import { Option } from 'commander';
import { addDays } from 'date-fns/addDays';
import { z } from 'zod';
import { parseInput } from '../../http/validation.js';
import { getAccountArgument } from '../accounts/accountArgument.js';
import { grantPremium } from './queries.js';

const optionsSchema = z.object({ days: z.coerce.number().int().min(0).max(36_500) });

async function runGrantPremium({ pool }, account, { plan, days = PLAN_DURATION_DAYS[plan] }) {
  const { days: dayCount } = parseInput(optionsSchema, { days });
  const user = await getAccountArgument(pool, account);
  if (user.ownerId) {
    throw new Error(`"${account}" is a child. Grant to its owner, ${user.ownerId}.`);
  }

  const expiresAt = addDays(new Date(), dayCount);
  await grantPremium(pool, user.id, { plan, expiresAt });
  console.log(`The premium grant of ${account} ends at ${expiresAt.toISOString()}.`);
}

export function addCommands(program, withContext) {
  program
    .command('grant-premium')
    .description('grant premium to a user, replacing any earlier grant')
    .argument('<account>', 'e-mail address or user id')
    .addOption(new Option('--plan <plan>', 'plan to record').choices(PLAN_IDS).default('yearly'))
    .option('--days <count>', 'duration; 0 ends the grant (default: the length of the plan)')
    .action(withContext(runGrantPremium));
}
