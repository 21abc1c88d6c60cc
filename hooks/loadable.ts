/** What a screen needs of a query to show its data, or its loading or error state. */
export type Loadable<Data> = { data: Data | undefined; error: Error | null; refetch(): unknown };
