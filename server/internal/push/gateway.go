package push

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"io"
	"log/slog"
	"net/http"
	"strconv"
	"strings"
	"time"

	"github.com/google/uuid"
)

const (
	gatewayTimeout     = 15 * time.Second
	maxResponseBytes   = 1 << 20
	maxIdleConnections = 32
)

// Gateway is the Sender that posts to the operator's gorush gateway.
type Gateway struct {
	*Registry
	pushURL     string
	iosBundleID string
	logger      *slog.Logger
	client      *http.Client
}

// NewGateway returns a sender for the gorush instance at baseURL, which must set core.sync.
func NewGateway(registry *Registry, baseURL, iosBundleID string, logger *slog.Logger) *Gateway {
	transport := http.DefaultTransport.(*http.Transport).Clone()
	transport.MaxIdleConnsPerHost = maxIdleConnections
	return &Gateway{
		Registry:    registry,
		pushURL:     baseURL + "/api/push",
		iosBundleID: iosBundleID,
		logger:      logger,
		client:      &http.Client{Transport: transport, Timeout: gatewayTimeout},
	}
}

// Close releases the idle connections to the gateway.
func (g *Gateway) Close() {
	g.client.CloseIdleConnections()
}

// Send implements Sender. It deletes the devices that are reported as unregistered.
func (g *Gateway) Send(ctx context.Context, userID uuid.UUID, notification Notification) error {
	deliveries, err := g.ListDeliveries(ctx, userID, notification)
	if err != nil || len(deliveries) == 0 {
		return err
	}
	var request gorushRequest
	for index, delivery := range deliveries {
		request.Notifications = append(request.Notifications, buildGorushNotification(strconv.Itoa(index), delivery, g.iosBundleID))
	}
	response, err := g.postRequest(ctx, request)
	if err != nil {
		return fmt.Errorf("post to push gateway: %w", err)
	}
	return g.handleResponse(ctx, deliveries, response)
}

func (g *Gateway) postRequest(ctx context.Context, body gorushRequest) (response gorushResponse, err error) {
	encoded, err := json.Marshal(body)
	if err != nil {
		return response, err
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, g.pushURL, bytes.NewReader(encoded))
	if err != nil {
		return response, err
	}
	request.Header.Set("Content-Type", "application/json")
	reply, err := g.client.Do(request)
	if err != nil {
		return response, err
	}
	defer reply.Body.Close()
	if reply.StatusCode != http.StatusOK {
		return response, fmt.Errorf("status %d", reply.StatusCode)
	}
	err = json.NewDecoder(io.LimitReader(reply.Body, maxResponseBytes)).Decode(&response)
	return response, err
}

// handleResponse asks for a retry only if no device was reached, because a retry goes to all of
// them and would alert a working phone again for as long as another one fails.
func (g *Gateway) handleResponse(ctx context.Context, deliveries []Delivery, response gorushResponse) error {
	deliveredCount := response.Counts
	var retryableErr error
	if response.Counts < len(deliveries) {
		retryableErr = fmt.Errorf("push gateway took %d of %d notifications: a platform is disabled", response.Counts, len(deliveries))
	}
	for _, entry := range response.Logs {
		index, err := strconv.Atoi(entry.ID)
		if entry.Type != gorushFailureType || err != nil || index < 0 || index >= len(deliveries) {
			continue
		}
		deliveredCount--
		delivery := deliveries[index]
		// A transport error quotes the APNs URL, which ends with the token.
		reason := strings.ReplaceAll(entry.Error, delivery.DeviceToken, "[device]")
		switch {
		case containsAny(entry.Error, unregisteredErrors):
			if err := g.deleteDevice(ctx, delivery.DeviceToken); err != nil {
				return fmt.Errorf("delete unregistered device: %w", err)
			}
		case containsAny(entry.Error, rejectedErrors):
			g.logger.Warn("push was rejected", "platform", delivery.Platform, "error", reason)
		default:
			retryableErr = fmt.Errorf("push to %s failed: %s", delivery.Platform, reason)
		}
	}
	if retryableErr != nil && deliveredCount > 0 {
		g.logger.Warn("push reached only some devices", "error", retryableErr)
		return nil
	}
	return retryableErr
}
