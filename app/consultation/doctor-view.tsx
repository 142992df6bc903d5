import { DoctorView } from '../../src/components/consultation/DoctorView';
import type { ScreenProps } from '../../src/types/navigation';

export function DoctorViewScreen({ route }: ScreenProps<'DoctorView'>) {
  return <DoctorView range={route.params.range} />;
}
