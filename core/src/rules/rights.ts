export const ROLES = ['secretary', 'coordinator', 'teacher', 'student'] as const;
export type Role = (typeof ROLES)[number];

/** Secretary is granted, never requested. */
export const REQUESTABLE_ROLES = ['student', 'teacher', 'coordinator'] as const;

/** Runs members, finance and the school's settings. */
export const SECRETARY: readonly Role[] = ['secretary'];
/** See every class, assign teachers and hold the join code. */
export const LEADERS: readonly Role[] = ['secretary', 'coordinator'];
/** Take the roll; a teacher, in their own classes only. */
export const STAFF: readonly Role[] = ['secretary', 'coordinator', 'teacher'];

/** A member has a staff view of the classes that they run, and a student's of those that they attend. */
export const VIEWS = ['staff', 'student'] as const;
export type View = (typeof VIEWS)[number];

/** `account` is any signed-in user. A list of roles means active members who hold one of them. */
export type Callers = 'anyone' | 'account' | readonly Role[];

export function holds(role: Role | null | undefined, group: readonly Role[]): boolean {
  return role != null && group.includes(role);
}
