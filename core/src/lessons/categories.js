export const CATEGORIES = [
  { id: 'doodling', label: 'Doodling' },
  { id: 'sketching', label: 'Sketching' },
  { id: 'drawing', label: 'Drawing' },
  { id: 'painting', label: 'Painting' },
  { id: 'handwriting', label: 'Handwriting' },
  { id: 'lettering', label: 'Lettering' },
];

export const CATEGORY_IDS = CATEGORIES.map((category) => category.id);
