import { ActivityEntity } from './Activity';
import { BookingEntity } from './Booking';
import { NotificationEntity } from './Notification';
import { OrganisationEntity } from './Organisation';
import { RouteEntity } from './Route';
import { SocketAttachmentEntity } from './SocketAttachment';
import { StopEntity } from './Stop';
import { TimetableEntity } from './Timetable';
import { TripEntity } from './Trip';
import { UserEntity } from './User';
import { VehicleEntity } from './Vehicle';

export const entities = [
  ActivityEntity,
  BookingEntity,
  NotificationEntity,
  OrganisationEntity,
  RouteEntity,
  SocketAttachmentEntity,
  StopEntity,
  TimetableEntity,
  TripEntity,
  UserEntity,
  VehicleEntity,
];
