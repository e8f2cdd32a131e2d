/** The login that the fake server and the private INN accept in tests. */
export const TEST_CREDENTIALS = { username: 'tester', password: 'test-password' };

/** Has no posting right on the private INN. */
export const READ_ONLY_CREDENTIALS = { username: 'viewer', password: 'test-password' };

export const WRONG_PASSWORD = 'wrong-password';
