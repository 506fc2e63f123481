import { PeriodStepper } from '../../../components';

interface YearStepperProps {
  year: number;
  onChange: (year: number) => void;
}

/** A year between buttons for the previous and the next one. */
export function YearStepper({ year, onChange }: YearStepperProps) {
  return (
    <PeriodStepper label={String(year)} unit="year" onStep={(offset) => onChange(year + offset)} />
  );
}
