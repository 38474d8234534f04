/** Headlines for a stroke with a fault, by halo. */
export const FAULT_HEADLINES = {
  green: ['Nicely done.', 'Good one.', 'Looking good.'],
  amber: ['Nearly there.', 'Getting close.', 'Good try.'],
  blue: ['Have another go?', 'Try that one again?', 'One more try?'],
};

/** Headlines for a stroke with no fault, by how good its measures are. */
export const PRAISE_HEADLINES = {
  near: ['That works.', 'Well done.'],
  good: ['Lovely.', 'Very nice.'],
  steady: ['Smooth and sure.'],
  accurate: ['Spot on.', 'Beautifully done.'],
};

/** Sentences by fault id, or by a finding's `variant`. `{detail}` takes the finding's `detail`. */
export const FAULT_SENTENCES = {
  wobble: [
    'It wobbles a little here, so try a quicker stroke.',
    'A small wobble crept in, so look ahead and let it flow.',
    'Relax your hand to smooth out this wobble.',
  ],
  bow: [
    'Your line bows {detail} in the middle.',
    'The ends are good, but the middle bows {detail}.',
    'It bows {detail} here, so rehearse the line in the air.',
  ],
  drift: [
    'Good shape, but it drifted {detail} the guide.',
    'Your line drifted a little {detail} the guide.',
    'It drifts {detail} the guide, so look a little way ahead.',
  ],
  tilt: [
    'It tilts away here, so aim for the far end.',
    'The angle tilts a little, so look where the line ends.',
  ],
  proportion: [
    'The shape came out a little too {detail}.',
    'It is slightly too {detail}, so rehearse it in the air first.',
  ],
  overshoot: [
    'You ran past the end, so ease off a little sooner.',
    'It runs past the end here, so pick your stop first.',
  ],
  earlyStart: [
    'You began past the end of the guide, so land right on it.',
    'It starts past the end of the guide, so aim before you land.',
  ],
  stoppedShort: [
    'You stopped a little short, so go right to the end next time.',
    'It stops short here, with just a bit more to go.',
  ],
  unfinished: [
    'Good so far, but it stops short, so carry on to the end.',
    'It stops short here, so pick it up and finish the line.',
  ],
  lateStart: [
    'It is a little short here, so begin at the very tip.',
    'You began late, which leaves the line short here.',
  ],
  unclosed: [
    'The shape is still open here, so close it next time round.',
    'Next time, go a little further to close this gap.',
    'Meet your starting point to close the shape.',
  ],
  lastSide: ['Nearly all the way round, so add the last bit to close it.'],
  roundedCorner: [
    'This corner came out round, so slow down into it.',
    'Go right into the point to keep this corner sharp.',
  ],
  hesitation: [
    'You paused here, so try it in one flowing move.',
    'There was a little pause here, so keep the line moving.',
    'Plan the whole line first, and you won’t need this pause.',
  ],
  unevenSpeed: [
    'Your speed dipped here, so keep one easy pace.',
    'The speed came and went, so glide at one pace.',
    'Breathe out as you draw to keep your speed even.',
  ],
  chickenScratch: [
    'Try one long stroke instead of lots of short ones.',
    'Short strokes look scratchy, so trust one long line.',
  ],
  shortPiece: [
    'That short piece fits, and one long stroke would flow better.',
    'It is on the guide, so now try it in one long stroke.',
  ],
  noLoop: [
    'Draw a loop right round the shape to fill it.',
    'Go all the way round the edge, and the colour pours in.',
  ],
  backtracking: [
    'You went back and forth here, so try one sure line.',
    'Going back and forth looks scratchy, so keep moving on.',
  ],
  scribble: ['Once along the guide is all it needs.', 'No need to go over it: one pass is enough.'],
  wrongDirection: [
    'This stroke goes in the other direction: {detail}.',
    'Right shape, other direction: draw it {detail}.',
  ],
  wrongOrder: [
    'Another stroke comes first, so follow the ghost pen’s order.',
    'Check the order: there is a stroke before this one.',
  ],
  offGuide: [
    'That landed away from the guide, so begin on the start dot.',
    'That missed the guide, so aim for it before you land.',
  ],
  strayed: [
    'It strays from the guide here, so look a little way ahead.',
    'Stay a little closer to the guide here.',
  ],
  missedDot: ['Aim for the very middle of the dot.', 'Hover over the dot first, then tap.'],
  missedRegion: [
    'That missed the shape, so loop round its outline.',
    'Find the outlined shape, and loop round its edge.',
  ],
  dab: [
    'That was just a dab, so keep going along the guide.',
    'Follow the guide all the way before you lift.',
  ],
  touchUp: ['A touch-up is fine, and next time one stroke will do it.'],
  spill: [
    'Some colour spilled out here, so hug the outline.',
    'It spills over the edge here, so loop a little tighter.',
  ],
  shading: ['No need to shade: one loop round the edge fills it.'],
  patch: ['That patches a gap, and one loop round the edge is even neater.'],
  gaps: ['There is a gap here, so loop right round the edge.', 'A wider loop will fill this gap.'],
};

/** Sentences for a stroke with no fault, by what it did best. */
export const PRAISE_SENTENCES = {
  dot: ['Right on the dot.', 'That dot landed just where it belongs.'],
  nearDot: ['That dot sits close to its mark.'],
  near: ['That stays near the guide all the way.', 'You kept close to the guide from end to end.'],
  nearFill: ['The colour stays close to the edge.', 'That loop follows the shape well.'],
  fill: ['The colour fits the shape neatly.', 'Filled right up to the edge.'],
  piece: ['Clean so far, so carry on from here.', 'That part sits nicely, so keep going.'],
  completed: ['That joins up neatly with the rest.', 'That finishes the line cleanly.'],
  improved: [
    'That is better than your last try.',
    'The second look paid off: this one is cleaner.',
  ],
  joined: ['You joined those lines in one flowing move.', 'One stroke, and the lines all join up.'],
  direction: ['Right start, right direction.', 'That flows just the way it is written.'],
  corners: ['You kept every turn crisp.', 'Sharp turns, with clean lines between them.'],
  closed: ['The shape closes neatly.', 'All the way round, and the ends meet.'],
  straight: ['Straight and true from end to end.', 'One clean, straight pull.'],
  curve: ['That curve flows in one sweep.', 'You followed the bend all the way.'],
  accurate: ['You stayed right on the guide.', 'That sits exactly where it should.'],
  steady: ['You kept one even pace throughout.', 'A steady hand from start to finish.'],
};
