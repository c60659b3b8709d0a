package app

import (
	"context"
	"time"

	"dogear/server/internal/api"
	"dogear/server/internal/chat"
	"dogear/server/internal/jobs"
	"dogear/server/internal/listing"
	"dogear/server/internal/notification"
	"dogear/server/internal/push"
	"dogear/server/internal/realtime"
	"dogear/server/internal/socket"
)

func (a *App) wireChat(dependencies *api.Dependencies) error {
	service := chat.NewService(a.db, a.config.CampusTimezone)
	dependencies.Chat = service
	jobs.Handle(a.jobs, chat.UserStatusChanged, jobs.Urgent, service.HandleUserChange)
	jobs.Handle(a.jobs, chat.UserRenamed, jobs.Urgent, service.HandleUserChange)
	jobs.Handle(a.jobs, listing.Changed, jobs.Urgent, func(ctx context.Context, change listing.ChangedPayload) error {
		return service.HandleListingChange(ctx, change.ListingID, change.Status)
	})
	return nil
}

// wireSockets follows wireListings and wireChat, whose services the hub calls.
func (a *App) wireSockets(dependencies *api.Dependencies) error {
	dependencies.Sockets = socket.NewHub(socket.Options{
		Sessions: dependencies.Sessions,
		Chat:     dependencies.Chat,
		Listings: dependencies.Listings,
		Clock:    a.options.Clock,
		Logger:   a.options.Logger,
		Metrics:  a.metrics,
		Origins:  append([]string{a.config.PublicURL}, a.options.SocketOrigins...),
	})
	realtime.Subscribe(a.listener, a.options.Logger, dependencies.Sockets.Subscriber())
	a.deferStop(dependencies.Sockets.Start())
	return nil
}

func (a *App) wireNotifications(dependencies *api.Dependencies) error {
	dependencies.PushSender = a.newPushSender()
	service := notification.NewService(a.db, dependencies.PushSender, a.config.CampusTimezone)
	jobs.Handle(a.jobs, chat.MessagePush, jobs.Urgent, service.SendMessagePush)
	jobs.Handle(a.jobs, chat.MeetupReminder, jobs.Urgent, service.SendMeetupReminder)
	jobs.HandleExpiring(a.jobs, notification.CourseAlertPush, jobs.Bulk, service.SendCourseAlert)
	jobs.HandleExpiring(a.jobs, notification.PriceDropPush, jobs.Bulk, service.SendPriceDrop)
	jobs.Handle(a.jobs, listing.Published, jobs.Bulk, func(ctx context.Context, published listing.Payload) error {
		return service.EnqueueCourseAlerts(ctx, published.ListingID)
	})
	jobs.Handle(a.jobs, listing.PriceDropped, jobs.Bulk, func(ctx context.Context, dropped listing.Payload) error {
		return service.EnqueuePriceDrops(ctx, dropped.ListingID)
	})
	jobs.HandlePeriodic(a.jobs, "course_alert_cooldowns.delete_expired", time.Hour, service.DeleteExpiredCooldowns)
	return nil
}

func (a *App) newPushSender() push.Sender {
	registry := push.NewRegistry(a.db)
	if a.options.NewPushSender != nil {
		return a.options.NewPushSender(registry)
	}
	gateway := push.NewGateway(registry, a.config.PushGatewayURL, a.config.IOSBundleID, a.options.Logger)
	a.deferStop(gateway.Close)
	return gateway
}
