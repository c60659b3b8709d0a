export const COURSE_CODE_ERROR = 'Use a course code like CHM 113';

/** Returns the stored form, such as "CHM 113", or null when `input` is not a course code. */
export function parseCourseCode(input: string): string | null {
  const match = /^([A-Za-z]{2,4}) ?(\d{3})$/.exec(input.trim());
  return match && `${match[1]} ${match[2]}`.toUpperCase();
}
