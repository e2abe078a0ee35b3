export interface TransferScreens {
  Transfer: undefined;
}
