// Each source is written in the style of one editor's export, and shows the same flag.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { importSource } from '../../../test/support/lessonFiles.js';

const LESSON_NAME = 'lesson=Red flag | focus=Straight lines';
const POLE_NAME = 'step=1 | label=Pole | title=Draw the pole | instruction=Pull down, in one go.';
const FLAG_NAME = 'step=2 | label=Flag | title=Colour it | instruction=Lasso it. | tolerance=30';

const PLAIN_SOURCE = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1000 1000" data-focus="Straight lines">
  <title>Red flag</title>
  <g data-step="2" data-label="Flag" data-title="Colour it" data-instruction="Lasso it." data-tolerance="30">
    <path d="M200 100H800V500H200Z" fill="#ff0000"/>
  </g>
  <g data-step="1" data-label="Pole" data-title="Draw the pole" data-instruction="Pull down, in one go.">
    <path d="M200 100V900" stroke="#000000" stroke-width="10"/>
  </g>
</svg>`;

function encodeIllustratorId(name) {
  return name
    .replace(/[^\w .-]/g, (character) => `_x${character.charCodeAt(0).toString(16).toUpperCase()}_`)
    .replaceAll(' ', '_');
}

const SOURCES_BY_EDITOR = {
  Inkscape: `<?xml version="1.0" encoding="UTF-8" standalone="no"?>
<svg width="100mm" height="100mm" viewBox="0 0 100 100" id="svg1" xmlns="http://www.w3.org/2000/svg"
  xmlns:inkscape="http://www.inkscape.org/namespaces/inkscape"
  xmlns:sodipodi="http://sodipodi.sourceforge.net/DTD/sodipodi-0.dtd">
  <sodipodi:namedview id="namedview1" pagecolor="#ffffff"/>
  <defs id="defs1"><linearGradient id="unused"/></defs>
  <g inkscape:label="Reference" inkscape:groupmode="layer" style="display:none"><image/></g>
  <g inkscape:label="${LESSON_NAME}" inkscape:groupmode="layer" id="layer1" transform="translate(-5,10)">
    <g inkscape:label="${FLAG_NAME}" id="g1" transform="matrix(2,0,0,2,5,-10)">
      <rect style="fill:#ff0000;fill-opacity:1;stroke:none" fill="blue" x="10" y="5" width="30" height="20"/>
    </g>
    <g inkscape:label="${POLE_NAME}" id="g2">
      <path style="fill:none;stroke:#000000;stroke-width:1px;stroke-dasharray:none;marker:none" d="m 25,0 0,8e1"/>
    </g>
  </g>
</svg>`,

  Figma: `<svg width="500" height="500" viewBox="0 0 500 500" fill="none" xmlns="http://www.w3.org/2000/svg">
<g id="${LESSON_NAME}" clip-path="url(#clip0_1_2)">
<rect width="500" height="500" fill="white"/>
<g id="${FLAG_NAME}_2"><rect id="Rectangle 1" width="300" height="200" transform="translate(100 50)" fill="#FF0000"/></g>
<path id="${POLE_NAME}" d="M100 50V450" stroke="black" stroke-width="5"/>
</g>
<defs><clipPath id="clip0_1_2"><rect width="500" height="500" fill="white"/></clipPath></defs>
</svg>`,

  'Illustrator (Export As)': `<?xml version="1.0" encoding="UTF-8"?>
<svg id="a" data-name="${LESSON_NAME}" xmlns="http://www.w3.org/2000/svg" width="750pt" height="750pt">
  <defs><style>.cls-1,.cls-2{fill:none;}.cls-1{fill:red;}.cls-2{stroke:rgb(0,0,0);stroke-width:7.5pt;}</style></defs>
  <title>Artboard 1</title>
  <g id="b" data-name="${FLAG_NAME}"><polygon class="cls-1" points="200 100 800 100 800 500 200 500 200 100"/></g>
  <g id="c" data-name="${POLE_NAME}"><line class="cls-2" x1="200" y1="100" x2="200" y2="900"/></g>
</svg>`,

  'Illustrator (Save As)': `<?xml version="1.0" encoding="utf-8"?>
<!DOCTYPE svg PUBLIC "-//W3C//DTD SVG 1.1//EN" "http://www.w3.org/Graphics/SVG/1.1/DTD/svg11.dtd" [
  <!ENTITY ns_ai "http://ns.adobe.com/AdobeIllustrator/10.0/">
  <!ENTITY st1 "fill:none;stroke:#000000;stroke-width:10;">
]>
<svg version="1.1" id="${encodeIllustratorId(LESSON_NAME)}" xmlns:i="&ns_ai;" xmlns="http://www.w3.org/2000/svg"
  xmlns:xlink="http://www.w3.org/1999/xlink" x="0px" y="0px" viewBox="-100 0 1000 1000" xml:space="preserve">
<style type="text/css"><![CDATA[ .st0{clip-path:url(#SVGID_2_);fill:#FF0000;} ]]></style>
<switch>
  <foreignObject requiredExtensions="&ns_ai;" width="1" height="1"/>
  <g i:extraneous="self">
    <g id="${encodeIllustratorId(FLAG_NAME)}_1_">
      <defs><rect id="SVGID_1_" width="900" height="900"/></defs>
      <clipPath id="SVGID_2_"><use xlink:href="#SVGID_1_" style="overflow:visible;"/></clipPath>
      <path class="st0" d="M100,100h600v400H100z"/>
    </g>
    <g id="${encodeIllustratorId(POLE_NAME)}"><polyline style="&st1;" points="100,100 100,900 \t"/></g>
  </g>
</switch>
</svg>`,
};

for (const [editor, source] of Object.entries(SOURCES_BY_EDITOR)) {
  test(`imports the same lesson from the ${editor} dialect`, () => {
    assert.deepEqual(importSource(source), importSource(PLAIN_SOURCE));
  });
}
