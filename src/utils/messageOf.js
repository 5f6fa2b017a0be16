export const messageOf = error => error?.message || 'That did not work. Please try again.';
