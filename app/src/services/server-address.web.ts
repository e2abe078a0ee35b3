// Every server serves its own web build, which talks to that server alone.

export const refusesBuiltInServer = false;
export const standardServerUrl = location.origin;
export const mayChooseServer = false;

export const readServerUrl = async (): Promise<string> => standardServerUrl;
export const saveServerUrl = async (): Promise<void> => undefined;
