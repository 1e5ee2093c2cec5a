import type { components, operations } from './schema';

export type Schemas = components['schemas'];

export type QueryParameters<Operation extends keyof operations> = NonNullable<
  operations[Operation]['parameters']['query']
>;

/** A model year with the hints of a VIN decode: what every report section is asked about. */
export type Vehicle = QueryParameters<'get_recalls'>;
export type Component = Schemas['ComponentCount']['component'];
