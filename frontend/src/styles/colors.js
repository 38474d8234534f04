export const colors = {
  background: '#f8f9fa',
  surface: '#ffffff',
  paper: '#fffdf8',
  paperEdge: '#ebe3cf',
  ink: '#2b2d42',
  text: '#212529',
  textMuted: '#5f676f',
  textOnColor: '#ffffff',
  border: '#dee2e6',
  inputBorder: '#868e96',
  track: '#e9ecef',
  scrim: 'rgba(33, 37, 41, 0.5)',
  surfaceOnColor: 'rgba(0, 30, 80, 0.3)',

  blue: '#007bff',
  primary: '#0069d9',
  green: '#28a745',
  amber: '#ffc107',
  star: '#f9ac00',
  orange: '#f57c00',
  purple: '#8957d6',
  red: '#dc3545',
};

/** Each tone's `foreground` has a contrast of 4.5 or more on its `background` and on white. */
export const tones = {
  blue: { background: '#e0eeff', foreground: '#005cbf' },
  green: { background: '#e0f3e5', foreground: '#19702e' },
  amber: { background: '#fff3cd', foreground: '#856000' },
  orange: { background: '#ffe9d6', foreground: '#a84a00' },
  purple: { background: '#efe8fb', foreground: '#6f42c1' },
  red: { background: '#fde8ea', foreground: '#b92433' },
  gray: { background: '#e9ecef', foreground: '#495057' },
  white: { background: '#ffffff', foreground: '#005cbf' },
};

/** Card backgrounds: one for each course category, and `brand` for featured cards. */
export const gradients = {
  doodling: ['#ffe8c9', '#ffd0b8'],
  sketching: ['#fff6d6', '#ffe7a0'],
  drawing: ['#ddf0ff', '#bfe0ff'],
  painting: ['#e4f8e4', '#c6edd2'],
  handwriting: ['#f0e8ff', '#ddd0ff'],
  lettering: ['#ffe9f0', '#ffcfdf'],
  brand: ['#0069d9', '#004ea8'],
};
