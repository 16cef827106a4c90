// The roads and travel times that a route's finished trips have taught.

import { Column, Entity, ForeignKey, PrimaryColumn } from 'typeorm';

@Entity('route_models')
export class RouteModelEntity {
  @PrimaryColumn('uuid')
  @ForeignKey('routes', { onDelete: 'CASCADE' })
  routeId!: string;
  @Column('uuid') orgId!: string;
  /** New with each write, so that a server can tell that its copy is old. */
  @Column('uuid') stamp!: string;
  @Column('json') model!: object;
}
