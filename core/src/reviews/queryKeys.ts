/** Who can be asked sits under `contacts`, since any change to a contact may alter it. */
export const ASKING_KEY = ['contacts', 'review-asking'];
export const RESULTS_KEY = ['reviews'];
export const INVITES_KEY = [...RESULTS_KEY, 'invites'];
