export const TEST_PASSWORD = 'petik-test';

export const TEST_LOGINS = [
  { userId: 'seed-consumer', email: 'consumer@example.com', description: 'Consumer' },
  { userId: 'seed-business', email: 'business@example.com', description: 'Approved business' },
  { userId: 'seed-pending', email: 'pending@example.com', description: 'Business under review' },
  { userId: 'seed-staff', email: 'staff@example.com', description: 'Staff' },
] as const;

export type SeedUserId = (typeof TEST_LOGINS)[number]['userId'];
