import { findChromium } from '../chromium';
import { createTemporaryDatabase } from '../localDatabase';

async function checkPrerequisites(): Promise<void> {
  findChromium();
  const database = await createTemporaryDatabase().catch((error: NodeJS.ErrnoException) => {
    throw new Error(
      `PostgreSQL is missing or refuses the login (${error.message || error.code}): start it as the README says, or set DATABASE_URL.`,
    );
  });
  await database.drop();
}

checkPrerequisites().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
