/** @type {import('@rtk-query/codegen-openapi').ConfigFile} */
module.exports = {
  schemaFile: './server/openapi.json',
  apiFile: './src/store/api/apiClient.ts',
  apiImport: 'apiClient',
  outputFile: './src/store/api/endpoints.generated.ts',
  exportName: 'generatedApi',
  filterEndpoints: (_name, { path }) => !path.startsWith('/rider/'),
  encodePathParams: true,
};
