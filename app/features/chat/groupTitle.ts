import { createNameSchema } from '../../utils/validation';

export const groupTitleSchema = createNameSchema('Enter a name for the group');
