import {
  buildCatalogYearsResource,
  buildMakesResource,
  buildModelsResource,
  buildTrimsResource,
  type CatalogSelection,
} from '../api/catalog';
import type { Schemas } from '../api/types';
import { buildSearchKey } from '../utils/searchKey';
import { type ResourceState, useResource } from './useResource';

interface Catalog {
  /** The requested choices that their lists contain, in the lists' spelling. */
  selection: CatalogSelection;
  years: ResourceState<Schemas['CatalogYearsResponse']>;
  // Each of these is null until the choice before it is made.
  makes: ResourceState<Schemas['CatalogMakesResponse']> | null;
  models: ResourceState<Schemas['CatalogModelsResponse']> | null;
  trims: ResourceState<Schemas['CatalogTrimsResponse']> | null;
}

function findName(names: string[] | undefined, requestedName = ''): string | undefined {
  return (
    names?.find((name) => name === requestedName) ??
    names?.find((name) => buildSearchKey(name) === buildSearchKey(requestedName))
  );
}

export function useCatalog(requested: CatalogSelection): Catalog {
  const years = useResource(buildCatalogYearsResource());
  const year = years.data?.years.find((listedYear) => listedYear === requested.year);
  const makes = useResource(buildMakesResource({ year }), year !== undefined);
  const make = findName(makes.data?.makes, requested.make);
  const models = useResource(buildModelsResource({ year, make }), make !== undefined);
  const model = findName(models.data?.models, requested.model);
  const trims = useResource(buildTrimsResource({ year, make, model }), model !== undefined);

  return {
    selection: { year, make, model },
    years,
    makes: year ? makes : null,
    models: make ? models : null,
    trims: model ? trims : null,
  };
}
