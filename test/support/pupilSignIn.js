import { PASSWORD_PICTURES } from '@sureline/core/classroom';
import { getButton } from './browser.js';

export async function tapPictures(page, pictureIds) {
  for (const pictureId of pictureIds)
    await getButton(page, PASSWORD_PICTURES[pictureId].name).tap();
}

/** From the class's list of names, signs `pupil` in and waits for their home. */
export async function signInByPictures(page, pupil) {
  await getButton(page, pupil.displayName).tap();
  await tapPictures(page, pupil.picturePassword);
  await getButton(page, 'Next pupil').waitFor();
}
