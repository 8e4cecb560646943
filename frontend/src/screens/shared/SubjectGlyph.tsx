import type { LibrarySubject } from '@chalkpack/schemas/school';
import type { ReactNode } from 'react';
import { Glyph } from '../../components/Icon';
import type { Pastel } from '../../theme/palettes';

const SUBJECT_ART: Record<LibrarySubject, { emoji: string; ground: Pastel }> = {
  math: { emoji: '🔢', ground: 'sky' },
  english: { emoji: '📖', ground: 'peach' },
  science: { emoji: '🔬', ground: 'mint' },
  'social-studies': { emoji: '🌍', ground: 'lilac' },
  languages: { emoji: '💬', ground: 'sky' },
  arts: { emoji: '🎨', ground: 'peach' },
};

/** `subject` is null for one that the user made. */
export function SubjectGlyph({ subject }: { subject: LibrarySubject | null }): ReactNode {
  return subject ? <Glyph {...SUBJECT_ART[subject]} /> : <Glyph emoji="📓" ground="lilac" />;
}
