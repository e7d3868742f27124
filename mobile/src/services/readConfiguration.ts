/** Returns `valueByName` with every value present, or throws an error that names each missing variable. */
export function readConfiguration<Name extends string>(
  valueByName: Record<Name, string | undefined>,
): Record<Name, string> {
  const missingNames = Object.entries(valueByName).flatMap(([name, value]) => (value ? [] : [name]));
  if (missingNames.length > 0) {
    throw new Error(`Missing environment variables: ${missingNames.join(', ')}. See mobile/.env.example.`);
  }
  return valueByName as Record<Name, string>;
}
