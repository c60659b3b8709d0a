package push

import (
	"strings"

	"dogear/server/internal/apitypes"
)

// Constants of the gorush API.
const (
	gorushPlatformIOS     = 1
	gorushPlatformAndroid = 2
	gorushFailureType     = "failed-push"
	maxGatewayBatchSize   = 100
)

// Errors that APNs and FCM report for a token, as gorush passes them on.
var (
	unregisteredErrors = []string{"Unregistered", "ExpiredToken", "Requested entity was not found"}
	// A wrong gateway setting causes these too, so the token is kept.
	rejectedErrors = []string{
		"BadDeviceToken", "DeviceTokenNotForTopic", "not a valid FCM registration token", "SenderId mismatch",
	}
)

type gorushRequest struct {
	Notifications []gorushNotification `json:"notifications"`
}

type gorushNotification struct {
	ID       string   `json:"notif_id"`
	Tokens   []string `json:"tokens"`
	Platform int      `json:"platform"`
	Title    string   `json:"title"`
	Message  string   `json:"message"`
	Priority string   `json:"priority"`
	Data     any      `json:"data"`

	// Topic is the iOS bundle ID. On Android it would name a broadcast topic.
	Topic      string `json:"topic,omitempty"`
	Badge      *int   `json:"badge,omitempty"`
	Sound      string `json:"sound,omitempty"`
	ThreadID   string `json:"thread-id,omitempty"`
	CollapseID string `json:"collapse_id,omitempty"`

	Android *gorushAndroid `json:"android,omitempty"`
}

type gorushAndroid struct {
	Priority     string `json:"priority"`
	Notification struct {
		ChannelID Channel `json:"channel_id"`
		Tag       string  `json:"tag"`
	} `json:"notification"`
}

type gorushResponse struct {
	// Counts leaves out the notifications of a platform that the gateway has disabled.
	Counts int `json:"counts"`
	Logs   []struct {
		ID    string `json:"notif_id"`
		Type  string `json:"type"`
		Error string `json:"error"`
	} `json:"logs"`
}

func buildGorushNotification(id string, delivery Delivery, iosBundleID string) gorushNotification {
	notification := gorushNotification{
		ID:       id,
		Tokens:   []string{delivery.DeviceToken},
		Title:    delivery.Title,
		Message:  delivery.Body,
		Priority: "high",
	}
	targetID := delivery.getID().String()
	if delivery.Platform == apitypes.DevicePlatformIos {
		notification.Platform = gorushPlatformIOS
		// expo-notifications reads custom data on iOS only under this key.
		notification.Data = map[string]Target{"body": delivery.Target}
		notification.Topic, notification.Badge, notification.Sound = iosBundleID, delivery.Badge, "default"
		notification.ThreadID, notification.CollapseID = targetID, delivery.CollapseID
		return notification
	}
	notification.Platform, notification.Data = gorushPlatformAndroid, delivery.Target
	notification.Android = &gorushAndroid{Priority: notification.Priority}
	notification.Android.Notification.ChannelID = delivery.Channel
	// The app finds a screen's notifications in the tray by the ID in their tag.
	notification.Android.Notification.Tag = targetID + ":" + delivery.CollapseID
	return notification
}

func containsAny(message string, fragments []string) bool {
	for _, fragment := range fragments {
		if strings.Contains(message, fragment) {
			return true
		}
	}
	return false
}
