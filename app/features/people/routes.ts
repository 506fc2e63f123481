import type { Department } from '../../api/schema';
import type { Screens } from '../../navigation/types';
import { restrictToAdmins } from '../organisation/restrictToAdmins';
import { restrictToPermission } from '../organisation/restrictToPermission';
import { DepartmentScreen } from './departments/DepartmentScreen';
import { DepartmentsScreen } from './departments/DepartmentsScreen';
import { DirectoryScreen } from './DirectoryScreen';
import { MemberImportScreen } from './import/MemberImportScreen';
import { OffboardingScreen } from './OffboardingScreen';
import { PersonFormScreen } from './PersonFormScreen';
import { PersonScreen } from './PersonScreen';
import { ReportingTreeScreen } from './ReportingTreeScreen';

export type PeopleParams = {
  Directory: undefined;
  Person: { id: string };
  PersonForm: { id: string };
  ReportingTree: { managerId: string } | undefined;
  Departments: undefined;
  Department: { department: Department };
  Offboarding: { id: string; name: string };
  MemberImport: undefined;
};

export const peopleScreens: Screens<PeopleParams> = {
  Directory: DirectoryScreen,
  Person: PersonScreen,
  PersonForm: restrictToPermission('hr', PersonFormScreen),
  ReportingTree: ReportingTreeScreen,
  Departments: restrictToPermission('hr', DepartmentsScreen),
  Department: restrictToPermission('hr', DepartmentScreen),
  Offboarding: restrictToAdmins(OffboardingScreen),
  MemberImport: restrictToPermission('hr', MemberImportScreen),
};
