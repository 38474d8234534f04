import { randomInt } from 'node:crypto';

// prettier-ignore
const ADJECTIVES = [
  'Bold', 'Breezy', 'Cheery', 'Cosy', 'Curious', 'Dapper', 'Dreamy', 'Eager', 'Gentle', 'Happy',
  'Inky', 'Jolly', 'Keen', 'Lively', 'Merry', 'Nimble', 'Plucky', 'Quiet', 'Sunny', 'Witty',
];

// prettier-ignore
const ANIMALS = [
  'Badger', 'Crane', 'Dolphin', 'Finch', 'Fox', 'Gecko', 'Hare', 'Heron', 'Ibis', 'Koala',
  'Lemur', 'Lynx', 'Newt', 'Otter', 'Owl', 'Panda', 'Puffin', 'Robin', 'Tiger', 'Wren',
];

const GENERATED_NAMES = ADJECTIVES.flatMap((adjective) =>
  ANIMALS.map((animal) => `${adjective} ${animal}`),
);

const PROMPTS = [
  'A town under the sea',
  'The perfect treehouse',
  'A picnic on the moon',
  'A garden of made-up plants',
  'Robots on holiday',
  'A street in the rain',
  'The tallest birthday cake',
  'Animals waiting for a bus',
  'A map of a secret island',
  'A sky full of balloons',
  'A dragon’s kitchen',
  'A night market',
  'Birds in hats',
  'A castle in the clouds',
  'A cabin in the snow',
  'A busy harbour',
  'Monsters at the library',
  'A very long dog',
  'A jungle band',
  'A machine that makes breakfast',
  'The view from a train',
  'A shelf of curious bottles',
  'Cats on rooftops',
  'A fairground at dusk',
];

export const pickItem = (items) => items[randomInt(items.length)];

export const pickPrompt = () => pickItem(PROMPTS);

/** Returns the name of `user` in `room`. Guests have no name, and public rooms hide real ones. */
export function pickMemberName(user, room) {
  if (room.type !== 'public' && user.kind !== 'guest') return user.displayName;
  const unusedNames = GENERATED_NAMES.filter((name) =>
    room.members.every((member) => member.name !== name),
  );
  return pickItem(unusedNames.length > 0 ? unusedNames : GENERATED_NAMES);
}
