export const DEMO_CLASS = {
  id: 'de300000-0000-4000-8000-000000000001',
  name: 'Demo Science 7',
  section: 'B',
};

export const DEMO_NAMES = [
  'Nia Abara',
  'Leo Bianchi',
  'Mei Chen',
  'José Díaz',
  'Tobi Eze',
  'Isla Fraser',
  'Arun Gupta',
  'Lina Haddad',
  'Sora Ito',
  'Freja Jensen',
  'Zofia Kowalska',
  'Chloé Lefèvre',
  'Sipho Mokoena',
  'Linh Nguyễn',
];

export const DEMO_PLAN = {
  title: 'How plants make food',
  objectives: ['Name what goes into photosynthesis', 'Explain why a leaf needs light'],
  activities: [
    'Warm-up: what do plants eat?',
    'Count pondweed bubbles in groups',
    'Label a leaf diagram',
  ],
  homework: 'Draw a leaf from near your home and label three parts.',
};

export const DEMO_NOTES = [
  {
    subject: 'science',
    title: 'Photosynthesis',
    body: 'Plants use light to turn water and carbon dioxide into sugar and oxygen.',
  },
  {
    subject: 'science',
    title: 'States of matter',
    body: 'A solid keeps its shape.\nA liquid takes the shape of its container.\nA gas fills all the space it has.',
  },
  {
    subject: 'math',
    title: 'Adding fractions',
    body: 'Make the denominators match first: 1/2 + 1/3 = 3/6 + 2/6 = 5/6.',
  },
] as const;
