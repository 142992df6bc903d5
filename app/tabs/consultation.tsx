import { Page } from '../../src/components/common/Page';

export function ConsultationScreen() {
  return <Page>{null}</Page>;
}
