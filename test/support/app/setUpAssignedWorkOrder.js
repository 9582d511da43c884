import { addUser, createWorkOrder, signUpCompany } from '../testClients.js';
import { server } from './testDevice.jsx';

/** Creates a company whose technician is assigned to the work order "Cooler is warm". */
export async function setUpAssignedWorkOrder() {
  const admin = await signUpCompany(server);
  const technician = await addUser(admin, 'technician');
  const workOrder = await createWorkOrder(admin, { assigneeIds: [technician.user.id] });
  return { admin, technician, workOrder };
}
