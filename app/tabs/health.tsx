import { HealthMenu } from '../../src/components/health/HealthMenu';

export function HealthScreen() {
  return <HealthMenu />;
}
