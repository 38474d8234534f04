import {
  BLUSH,
  createCheeks,
  createEyes,
  createFill,
  createLine,
  createOutlined,
  formatEllipse,
  INK,
  mirrorPath,
  WHITE,
} from './shapes.js';

const CREAM = '#fff4e0';
const PINK = '#ff8fab';
const BEAK = '#ffa62b';
const ROUND_HEAD =
  'M500 265C700 265 830 400 830 570C830 740 690 830 500 830C310 830 170 740 170 570C170 400 300 265 500 265Z';

function createNoseAndMouth(y, noseColor = INK) {
  return [
    createLine(mirrorPath(`M500 ${y}v50c0 50-70 56-86 12`), 18),
    createOutlined(`M462 ${y - 16}q38-16 76 0q-4 36-38 44q-34-8-38-44Z`, noseColor, 16),
  ];
}

function formatMane() {
  const lobeCount = 12;
  const corners = Array.from({ length: lobeCount + 1 }, (_value, index) => {
    const angle = (2 * Math.PI * (index + 0.5)) / lobeCount;
    return `${Math.round(500 + 345 * Math.cos(angle))} ${Math.round(505 + 345 * Math.sin(angle))}`;
  });
  return `M${corners.join('A104 104 0 0 1 ')}Z`;
}

const FOX_HEAD =
  'M500 285C670 285 775 390 800 520L872 600C780 740 620 835 500 835C380 835 220 740 128 600L200 520C225 390 330 285 500 285Z';

const fox = [
  createOutlined(
    mirrorPath('M215 480C170 360 180 240 225 160C320 180 400 240 440 310Z'),
    '#f58a3c',
  ),
  createFill(mirrorPath('M255 400C232 340 236 280 254 232C300 252 338 282 362 320Z'), '#7a3e1d'),
  createFill(FOX_HEAD, '#f58a3c'),
  createFill(
    'M128 600C270 550 430 590 500 690C570 590 730 550 872 600C780 740 620 835 500 835C380 835 220 740 128 600Z',
    CREAM,
  ),
  createLine(FOX_HEAD),
  ...createEyes(365, 520),
  createCheeks(305, 655),
  ...createNoseAndMouth(680),
];

const panda = [
  createOutlined(mirrorPath(formatEllipse(265, 310, 105)), '#45485f'),
  createOutlined(ROUND_HEAD, WHITE),
  createFill(
    mirrorPath('M385 435C450 445 455 530 415 590C375 650 280 635 272 565C266 500 325 428 385 435Z'),
    '#45485f',
  ),
  createFill(mirrorPath(formatEllipse(368, 530, 45, 50)), WHITE),
  ...createEyes(372, 532, 31),
  createCheeks(285, 685),
  ...createNoseAndMouth(645),
];

const frog = [
  createOutlined(
    'M205 450C130 330 200 215 320 215C400 215 445 270 455 335Q500 328 545 335C555 270 600 215 680 215C800 215 870 330 795 450C840 495 860 545 860 595C860 740 690 805 500 805C310 805 140 740 140 595C140 545 160 495 205 450Z',
    '#7ccb6b',
  ),
  createOutlined(mirrorPath(formatEllipse(318, 352, 78)), WHITE, 14),
  ...createEyes(325, 356, 40),
  createCheeks(245, 600),
  createLine(mirrorPath('M462 500v8')),
  createOutlined('M335 585Q500 625 665 585C640 755 360 755 335 585Z', '#a4243b'),
  createFill('M420 688Q500 630 580 688Q500 718 420 688Z', PINK),
];

const cat = [
  createOutlined(
    mirrorPath('M195 480C170 370 180 260 220 175C310 195 390 240 435 300Z'),
    '#aeb8cc',
  ),
  createFill(mirrorPath('M240 400C228 340 234 290 250 240C295 256 335 280 360 310Z'), BLUSH),
  createOutlined(ROUND_HEAD, '#aeb8cc'),
  createLine(`M500 305v95${mirrorPath('M420 315l12 62')}`, 30, '#7c88a3'),
  createFill(formatEllipse(500, 690, 150, 105), WHITE),
  ...createEyes(360, 535, 42),
  createLine(mirrorPath('M275 635L120 610M280 690L140 725'), 16),
  ...createNoseAndMouth(635, PINK),
];

const owl = [
  createOutlined(
    'M500 255C570 255 620 262 660 278L790 190C820 260 815 330 795 390C820 440 830 500 830 560C830 740 690 840 500 840C310 840 170 740 170 560C170 500 180 440 205 390C185 330 180 260 210 190L340 278C380 262 430 255 500 255Z',
    '#a584dd',
  ),
  createOutlined(mirrorPath(formatEllipse(365, 510, 135)), CREAM, 16),
  ...createEyes(375, 510, 58),
  createOutlined('M445 610Q500 565 555 610Q540 675 500 705Q460 675 445 610Z', BEAK, 18),
  createLine(`M465 765q35 36 70 0${mirrorPath('M330 725q35 36 70 0')}`, 18, CREAM),
];

const lion = [
  createOutlined(formatMane(), '#d9772b'),
  createOutlined(mirrorPath(formatEllipse(315, 325, 62)), '#ffcf5c'),
  createOutlined(formatEllipse(500, 530, 262, 245), '#ffcf5c'),
  createFill(formatEllipse(500, 640, 135, 98), CREAM),
  ...createEyes(398, 485, 34),
  createCheeks(315, 575, '#ffa27a'),
  ...createNoseAndMouth(590, '#7a3e1d'),
];

const rabbit = [
  createOutlined(mirrorPath('M345 460C255 330 250 115 340 100C435 90 480 290 465 440Z'), WHITE),
  createFill(mirrorPath('M375 410C320 320 310 175 348 165C392 165 420 300 415 410Z'), BLUSH),
  createOutlined(formatEllipse(500, 635, 285, 240), WHITE),
  ...createEyes(385, 595, 35),
  createCheeks(310, 690),
  createOutlined('M468 752v52h64v-52L500 725Z', WHITE, 14),
  ...createNoseAndMouth(668, PINK),
];

const PENGUIN_HEAD = formatEllipse(500, 535, 330, 305);

const penguin = [
  createLine('M500 235C495 185 470 160 440 150M505 235C520 190 550 170 585 170'),
  createFill(PENGUIN_HEAD, '#46598a'),
  createFill(
    'M500 470C450 310 240 350 240 580C240 740 360 815 500 815C640 815 760 740 760 580C760 350 550 310 500 470Z',
    WHITE,
  ),
  createLine(PENGUIN_HEAD),
  ...createEyes(378, 535),
  createCheeks(325, 645),
  createOutlined('M420 625Q500 560 580 625Q550 695 500 710Q450 695 420 625Z', BEAK, 18),
];

const pig = [
  createOutlined(mirrorPath('M225 440C170 370 160 280 185 215C270 200 360 235 410 300Z'), PINK),
  createOutlined(ROUND_HEAD, '#ffc2d1'),
  ...createEyes(355, 505),
  createCheeks(270, 620, PINK),
  createOutlined(formatEllipse(500, 620, 118, 82), PINK, 18),
  createLine(mirrorPath('M460 605v30'), 30),
  createLine('M440 748q60 36 120 0', 18),
];

const dog = [
  createOutlined(formatEllipse(500, 530, 290, 295), '#f3d3a3'),
  createFill(formatEllipse(612, 480, 82, 95), '#d9a066'),
  createOutlined(
    mirrorPath('M360 255C230 205 110 360 115 540C120 650 230 665 262 560C290 470 285 350 360 255Z'),
    '#9c6644',
  ),
  createFill(formatEllipse(500, 675, 160, 120), WHITE),
  ...createEyes(392, 490),
  createOutlined('M452 700V735C452 795 548 795 548 735V700L500 680Z', PINK, 16),
  ...createNoseAndMouth(615),
];

const koala = [
  createOutlined(mirrorPath(formatEllipse(235, 385, 145)), '#b4c0c9'),
  createFill(mirrorPath(formatEllipse(235, 392, 85)), '#ffdfe6'),
  createOutlined(formatEllipse(500, 555, 295, 265), '#b4c0c9'),
  ...createEyes(355, 535, 34),
  createCheeks(315, 645),
  createOutlined(
    'M500 490C555 490 575 580 572 625C568 690 432 690 428 625C425 580 445 490 500 490Z',
    '#45485f',
    16,
  ),
  createLine('M440 728q60 44 120 0', 18),
];

const monkey = [
  createOutlined(mirrorPath(formatEllipse(195, 540, 98)), '#9c6644'),
  createFill(mirrorPath(formatEllipse(185, 540, 52)), '#ffd9b3'),
  createOutlined(
    'M445 245L440 170L505 215L560 160L570 248C700 275 790 390 790 535C790 710 665 825 500 825C335 825 210 710 210 535C210 385 305 268 445 245Z',
    '#9c6644',
  ),
  createFill(
    'M500 420C440 310 280 360 285 490C287 535 305 565 325 585C260 700 370 785 500 785C630 785 740 700 675 585C695 565 713 535 715 490C720 360 560 310 500 420Z',
    '#ffd9b3',
  ),
  ...createEyes(398, 495, 36),
  createLine(mirrorPath('M474 592l4 10'), 20),
  createLine('M395 660C440 740 560 740 605 660', 20),
];

/** Each avatar is a Picture with a spoken `name` and the `background` colour of its disc. */
export const AVATARS = {
  fox: { name: 'Fox', background: '#ffe3c7', shapes: fox },
  panda: { name: 'Panda', background: '#cdeed3', shapes: panda },
  frog: { name: 'Frog', background: '#fff0b3', shapes: frog },
  cat: { name: 'Cat', background: '#ffdbe6', shapes: cat },
  owl: { name: 'Owl', background: '#e8defc', shapes: owl },
  lion: { name: 'Lion', background: '#c9efe9', shapes: lion },
  rabbit: { name: 'Rabbit', background: '#cfe6ff', shapes: rabbit },
  penguin: { name: 'Penguin', background: '#d3f1fb', shapes: penguin },
  pig: { name: 'Pig', background: '#e2f3c4', shapes: pig },
  dog: { name: 'Dog', background: '#d9defc', shapes: dog },
  koala: { name: 'Koala', background: '#ffe9ad', shapes: koala },
  monkey: { name: 'Monkey', background: '#ffd9cf', shapes: monkey },
};

export const AVATAR_IDS = Object.keys(AVATARS);
