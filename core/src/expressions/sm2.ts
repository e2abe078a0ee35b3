export const grades = ['again', 'hard', 'good', 'easy'] as const;
export type Grade = (typeof grades)[number];

export interface Schedule {
  /** Always a whole number of hundredths, such as 2.35. */
  ease: number;
  /** 0 until the first grade. */
  intervalDays: number;
  repetitions: number;
}

export const newSchedule: Readonly<Schedule> = { ease: 2.5, intervalDays: 0, repetitions: 0 };
const LONGEST_INTERVAL_DAYS = 36_500;

const EASE_STEP_HUNDREDTHS = 15;
const LOWEST_EASE_HUNDREDTHS = 130;
const HARD_FACTOR_HUNDREDTHS = 120;
const EASY_BONUS_HUNDREDTHS = 130;

/** Rounds half up in whole numbers: in floating point, 30 × 2.05 falls just short of 61.5. */
function stretch(days: number, hundredths: number): number {
  return Math.min(LONGEST_INTERVAL_DAYS, Math.floor((days * hundredths + 50) / 100));
}

/** One step of SM-2. The new interval uses the ease from before the grade. */
export function applyGrade({ ease, intervalDays, repetitions }: Schedule, grade: Grade): Schedule {
  const hundredths = Math.round(ease * 100);
  const goodInterval = [1, 6][repetitions] ?? stretch(intervalDays, hundredths);
  switch (grade) {
    case 'again':
      return { ease, intervalDays: 1, repetitions: 0 };
    case 'hard':
      return {
        ease: Math.max(LOWEST_EASE_HUNDREDTHS, hundredths - EASE_STEP_HUNDREDTHS) / 100,
        intervalDays: Math.max(1, stretch(intervalDays, HARD_FACTOR_HUNDREDTHS)),
        repetitions,
      };
    case 'good':
      return { ease, intervalDays: goodInterval, repetitions: repetitions + 1 };
    case 'easy':
      return {
        ease: (hundredths + EASE_STEP_HUNDREDTHS) / 100,
        intervalDays: stretch(goodInterval, EASY_BONUS_HUNDREDTHS),
        repetitions: repetitions + 1,
      };
  }
}
