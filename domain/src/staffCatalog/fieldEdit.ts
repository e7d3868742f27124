import isEqual from 'fast-deep-equal';

/** The changed fields of a document, and the value that each one replaces. */
export interface FieldEdit<Fields> {
  values: Partial<Fields>;
  replacedValues: Partial<Fields>;
}

export function listEditedFields<Fields>(edit: FieldEdit<Fields>): (keyof Fields)[] {
  return Object.keys(edit.values) as (keyof Fields)[];
}

/** Returns the edit that turns `oldFields` into `newFields`. Only the keys of `newFields` are compared. */
export function createFieldEdit<Fields extends object>(
  oldFields: NoInfer<Fields>,
  newFields: Fields,
): FieldEdit<Fields> {
  const edit: FieldEdit<Fields> = { values: {}, replacedValues: {} };
  for (const field of Object.keys(newFields) as (keyof Fields)[]) {
    if (isEqual(oldFields[field], newFields[field])) continue;
    edit.values[field] = newFields[field];
    edit.replacedValues[field] = oldFields[field];
  }
  return edit;
}

/** A field that already holds the new value is no conflict, so a repeated edit succeeds. */
export function findConflictingFields<Fields>(
  currentFields: NoInfer<Fields>,
  edit: FieldEdit<Fields>,
): (keyof Fields)[] {
  return listEditedFields(edit).filter(
    (field) =>
      !isEqual(currentFields[field], edit.replacedValues[field]) &&
      !isEqual(currentFields[field], edit.values[field]),
  );
}

/** Removes the fields that an earlier attempt already set to the same value. */
export function omitAppliedValues<Fields>(
  edit: FieldEdit<Fields>,
  appliedValues: Partial<Fields>,
): FieldEdit<Fields> {
  const values = { ...edit.values };
  for (const field of listEditedFields(edit)) {
    if (isEqual(values[field], appliedValues[field])) delete values[field];
  }
  return { ...edit, values };
}
