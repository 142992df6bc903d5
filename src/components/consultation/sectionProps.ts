import type { Summary } from '../../domain/summary/summary';

export interface SectionProps {
  summary: Summary;
}

export interface InteractiveSectionProps extends SectionProps {
  /** Show to doctor expands every section and offers no editing. */
  isDoctorView: boolean;
}
