// Every entity, for the data source.

import { AbsenceEntity } from './Absence';
import { ActivityEntity } from './Activity';
import { BookingEntity } from './Booking';
import { BulkJobEntity, BulkStepEntity } from './BulkJob';
import { ClosureEntity } from './Closure';
import { ExtraRequestEntity } from './ExtraRequest';
import { IdempotencyKeyEntity } from './IdempotencyKey';
import { ImportColumnsEntity } from './ImportColumns';
import { ImportJobEntity } from './ImportJob';
import { ImportCodeEntity, ImportPersonEntity } from './ImportPerson';
import { ImportRowEntity } from './ImportRow';
import { BounceEntity, MailRelayEntity, SentMailEntity } from './MailRelay';
import { NotificationEntity } from './Notification';
import { OrganisationEntity } from './Organisation';
import { ProblemEntity } from './Problem';
import { QueuedMailEntity } from './QueuedMail';
import { RateLimitEntity } from './RateLimit';
import { RosterDayEntity } from './RosterDay';
import { RouteEntity } from './Route';
import { RouteModelEntity } from './RouteModel';
import { SeatCallEntity } from './SeatCall';
import { ShiftEntity } from './Shift';
import { RefreshTokenEntity, SignInEntity } from './SignIn';
import { SignInCodeEntity } from './SignInCode';
import { SocketAttachmentEntity } from './SocketAttachment';
import { StopEntity } from './Stop';
import { StopClosureEntity } from './StopClosure';
import { TimetableEntity } from './Timetable';
import { TripEntity } from './Trip';
import { TripStopTimeEntity } from './TripStopTime';
import { TripTrackEntity } from './TripTrack';
import { UserEntity } from './User';
import { VehicleEntity } from './Vehicle';
import { VehiclePositionEntity } from './VehiclePosition';
import { WaitEntity } from './Wait';
import { WalkOnEntity } from './WalkOn';

export const entities = [
  AbsenceEntity,
  ActivityEntity,
  RateLimitEntity,
  BookingEntity,
  BulkJobEntity,
  BulkStepEntity,
  ClosureEntity,
  ExtraRequestEntity,
  IdempotencyKeyEntity,
  ImportColumnsEntity,
  ImportCodeEntity,
  ImportJobEntity,
  ImportPersonEntity,
  ImportRowEntity,
  NotificationEntity,
  OrganisationEntity,
  ProblemEntity,
  QueuedMailEntity,
  MailRelayEntity,
  SentMailEntity,
  BounceEntity,
  RouteEntity,
  RouteModelEntity,
  RosterDayEntity,
  ShiftEntity,
  SeatCallEntity,
  SignInEntity,
  RefreshTokenEntity,
  SignInCodeEntity,
  SocketAttachmentEntity,
  StopEntity,
  StopClosureEntity,
  TimetableEntity,
  TripEntity,
  TripStopTimeEntity,
  TripTrackEntity,
  UserEntity,
  VehicleEntity,
  VehiclePositionEntity,
  WaitEntity,
  WalkOnEntity,
];
