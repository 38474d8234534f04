import { findGame } from '@sureline/core/family';
import { TRAINER_PICTURES } from '../../components/trainers/trainerPictures';

/** Returns the Picture of the game for `trainerId`, or the trainer's own if it has no game. */
export function getGamePicture(trainerId) {
  return findGame(trainerId)?.picture ?? TRAINER_PICTURES[trainerId].shapes;
}
