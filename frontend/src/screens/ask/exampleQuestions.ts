import type { GradeBand } from '@chalkpack/schemas/school';

export const EXAMPLE_QUESTIONS: Record<GradeBand, [emoji: string, question: string][]> = {
  'K-2': [
    ['🌧️', 'Why does it rain?'],
    ['🐝', 'How do bees make honey?'],
    ['✏️', 'What is a noun?'],
    ['🎨', 'What are the primary colors?'],
  ],
  '3-5': [
    ['🌋', 'Why do volcanoes erupt?'],
    ['🍕', 'How do you add fractions?'],
    ['📖', 'What is a simile?'],
    ['🌍', 'What is the equator?'],
  ],
  '6-8': [
    ['🌱', 'What is photosynthesis?'],
    ['📐', 'How do I find the slope of a line?'],
    ['🏛️', 'What does the judicial branch do?'],
    ['📖', 'What is irony?'],
  ],
  '9-12': [
    ['🧬', 'How does DNA copy itself?'],
    ['🌍', 'What caused World War I?'],
    ['📈', 'What is a logarithm?'],
    ['🎭', 'What is a sonnet?'],
  ],
  college: [
    ['📈', 'What is the chain rule?'],
    ['⚗️', 'What is entropy?'],
    ['💰', 'What is price elasticity of demand?'],
    ['📊', 'What is a p-value?'],
  ],
};
