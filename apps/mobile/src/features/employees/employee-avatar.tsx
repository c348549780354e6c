import type { Employee } from '@phone-shop/domain';
import MailIcon from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { Avatar, IconCircle } from '../../ui';

export function EmployeeAvatar({
  employee,
  size,
}: {
  employee: Employee;
  size?: number;
}): ReactNode {
  if (employee.name === null) {
    return <IconCircle icon={MailIcon} size={size} />;
  }
  return <Avatar name={employee.name} size={size} />;
}
