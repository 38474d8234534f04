import { showErrorToast } from '../../components/ui';
import { activateUser } from '../../stores/sessionStore';
import { ensureChildSession } from '../../sync/familySync';

/** Shows the app as the family member `user`. The caller asks for the PIN where one is due. */
export async function switchProfile(user) {
  try {
    if (user.kind === 'child') await ensureChildSession(user.ownerId, user.id);
    await activateUser(user.id);
  } catch (error) {
    showErrorToast("We couldn't switch profiles", error);
  }
}
