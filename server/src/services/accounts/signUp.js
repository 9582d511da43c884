import { randomUUID } from 'node:crypto';
import { buildSignUpMutations } from '@wrenchbook/domain/company/buildSignUpMutations.js';
import { DomainError } from '@wrenchbook/domain/errors/DomainError.js';
import { applyMutation } from '@wrenchbook/domain/mutations/applyMutation.js';
import { lockSignUp, savePasswordHash } from '../../repositories/accounts.js';
import { isDataError } from '../../repositories/databaseErrors.js';
import { convertDataError } from '../writes/convertDataError.js';
import { runWriteTransaction } from '../writes/runWriteTransaction.js';
import { hashPassword } from './passwords.js';
import { createSession } from './sessions.js';

async function assertSignUpOpen({ config }, db) {
  if (config.signupMode === 'open') return;
  const { hasCompany } = await lockSignUp(db);
  if (hasCompany) throw new DomainError('signup_closed', 'this server has its company and SIGNUP_MODE is first');
}

/** Creates an empty company with its first admin, and returns `{ token, user }`. */
export async function signUp(context, input) {
  const actor = { id: randomUUID(), companyId: randomUUID(), role: 'admin' };
  const passwordHash = await hashPassword(input.password);

  try {
    return await runWriteTransaction(context, actor, async ({ db, unitOfWork, now }) => {
      await assertSignUpOpen(context, db);
      for (const mutation of buildSignUpMutations(input, { actor, now })) {
        await applyMutation(unitOfWork, mutation, { actor, now });
      }
      await savePasswordHash(db, actor, passwordHash);
      return createSession(db, await unitOfWork.getRow('user', actor.id), { now });
    });
  } catch (error) {
    throw isDataError(error) ? convertDataError(error) : error;
  }
}
