import type { Screens } from '../../navigation/types';
import { restrictToAdmins } from '../organisation/restrictToAdmins';
import { restrictToPermission } from '../organisation/restrictToPermission';
import { DepartmentFormScreen } from './DepartmentFormScreen';
import { DepartmentsScreen } from './DepartmentsScreen';
import { DirectoryScreen } from './DirectoryScreen';
import { MemberImportScreen } from './MemberImportScreen';
import { OffboardingScreen } from './OffboardingScreen';
import { PersonFormScreen } from './PersonFormScreen';
import { PersonScreen } from './PersonScreen';
import { ReportingTreeScreen } from './ReportingTreeScreen';

export type PeopleParams = {
  Directory: undefined;
  Person: { id: string };
  PersonForm: { id: string };
  ReportingTree: undefined;
  Departments: undefined;
  /** Edits the department with `id`, or creates one. */
  DepartmentForm: { id: string } | undefined;
  Offboarding: { id: string; name: string };
  MemberImport: undefined;
};

export const peopleScreens: Screens<PeopleParams> = {
  Directory: DirectoryScreen,
  Person: PersonScreen,
  PersonForm: restrictToPermission('hr', PersonFormScreen),
  ReportingTree: ReportingTreeScreen,
  Departments: restrictToPermission('hr', DepartmentsScreen),
  DepartmentForm: restrictToPermission('hr', DepartmentFormScreen),
  Offboarding: restrictToAdmins(OffboardingScreen),
  MemberImport: restrictToPermission('hr', MemberImportScreen),
};
