import type { Dependencies } from '../../functions/src/core/dependencies';
import { seedCatalog } from './seedCatalog';
import { seedMonthlySpending } from './seedMonthlySpending';
import { seedOrders } from './seedOrders';
import { seedShop } from './seedShop';
import { seedUsers } from './seedUsers';

/** Fills empty emulators with a working shop. */
export async function seedDatabase(
  dependencies: Dependencies,
  { paymentPageUrl }: { paymentPageUrl: string },
): Promise<void> {
  await Promise.all([
    seedCatalog(dependencies),
    seedShop(dependencies.database, paymentPageUrl),
    seedUsers(dependencies),
  ]);
  await seedOrders(dependencies);
  await seedMonthlySpending(dependencies.database);
}
