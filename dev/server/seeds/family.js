import { addFamilyChild } from '../../../backend/apps/family/children.js';
import { findPinVerifier, setPin } from '../../../backend/apps/family/pins.js';
import { TEST_PASSWORD, seedAccount } from './accounts.js';

const EMAIL = 'parent@sureline.test';
const PIN = '2468';
const CHILDREN = [
  { displayName: 'Robin', avatar: 'fox' },
  { displayName: 'Wren', avatar: 'owl' },
];

export async function seedFamily({ pool }) {
  const ownerId = await seedAccount(pool, { email: EMAIL, displayName: 'Parent Tester' });
  if (!(await findPinVerifier(pool, ownerId))) {
    await setPin(pool, { id: ownerId }, { pin: PIN });
    for (const child of CHILDREN) await addFamilyChild(pool, ownerId, child);
  }
  return [`${EMAIL} / ${TEST_PASSWORD} (two children, PIN ${PIN})`];
}
