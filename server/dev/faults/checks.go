package main

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"slices"
	"time"

	"github.com/google/uuid"

	"dogear/server/dev/inbox"
	"dogear/server/dev/testbed"
	"dogear/server/internal/apitypes"
)

const (
	faultListingTitle = "Published during the faults"
	// settleTimeout covers a job's lease and its retry backoff.
	settleTimeout = 2 * time.Minute
)

func (c *campus) runChecks(ctx context.Context) error {
	fmt.Printf("acknowledged: %d messages, %d listings, %d sign-ups\n",
		len(c.participants)*messagesPerParticipant, len(c.publishedIDs), len(c.signedUpEmails))

	checks := []struct {
		name string
		run  func(context.Context) error
	}{
		{"both instances are ready", c.checkInstances},
		{"every acknowledged message is stored once, in the order sent", c.forEachParticipant(c.checkStored)},
		{"every message reached its recipient in order", c.forEachParticipant(checkReceived)},
		{"every unread count is right", c.forEachParticipant(c.checkUnreadCount)},
		{"every acknowledged listing is stored once", c.checkListings},
		{"every accepted sign-up got its mail", c.checkMail},
		{"every unread message was pushed", c.checkPushes},
		{"the job outbox is empty", c.checkOutbox},
	}
	failureCount := 0
	for _, check := range checks {
		if err := testbed.WaitUntil(ctx, settleTimeout, check.run); err != nil {
			failureCount++
			fmt.Printf("FAIL %s: %v\n", check.name, err)
		} else {
			fmt.Println("ok  ", check.name)
		}
	}
	fmt.Printf("%d passed, %d failed\n", len(checks)-failureCount, failureCount)
	if failureCount > 0 {
		return errors.New("a fault check failed")
	}
	return nil
}

func (c *campus) forEachParticipant(check func(context.Context, *participant) error) func(context.Context) error {
	return func(ctx context.Context) error {
		for _, participant := range c.participants {
			if err := check(ctx, participant); err != nil {
				return fmt.Errorf("%s: %w", participant.DisplayName, err)
			}
		}
		return nil
	}
}

func (c *campus) checkInstances(ctx context.Context) (err error) {
	for _, instance := range c.instances {
		err = errors.Join(err, instance.CheckReady(ctx))
	}
	return err
}

func (c *campus) checkStored(ctx context.Context, sender *participant) error {
	var storedIDs []uuid.UUID
	err := c.bed.DB.WithContext(ctx).Table("messages").Where("sender_id = ?", sender.ID).Order("sequence").Pluck("id", &storedIDs).Error
	return errors.Join(err, compareIDs(storedIDs, listMessageIDs(sender.acknowledged)))
}

func checkReceived(_ context.Context, recipient *participant) error {
	received, outOfOrderCount := recipient.getReceived()
	if outOfOrderCount > 0 {
		return fmt.Errorf("%d messages arrived before an earlier one", outOfOrderCount)
	}
	fromPartner := slices.DeleteFunc(received, func(message apitypes.Message) bool { return *message.SenderID == recipient.ID })
	return compareIDs(listMessageIDs(fromPartner), listMessageIDs(recipient.partner.acknowledged))
}

func (c *campus) checkUnreadCount(ctx context.Context, recipient *participant) error {
	var reply apitypes.Inbox
	if err := c.pickClient(recipient.Token).Call(ctx, http.MethodGet, "/me/inbox", nil, &reply); err != nil {
		return err
	}
	if expected := len(listUnread(recipient)); reply.UnreadCount != expected {
		return fmt.Errorf("unreadCount is %d, expected %d", reply.UnreadCount, expected)
	}
	return nil
}

func (c *campus) checkListings(ctx context.Context) error {
	var storedIDs []uuid.UUID
	err := c.bed.DB.WithContext(ctx).Table("listings").Where("title = ?", faultListingTitle).Order("created_at").Pluck("id", &storedIDs).Error
	return errors.Join(err, compareIDs(storedIDs, c.publishedIDs))
}

func (c *campus) checkMail(context.Context) error {
	if len(c.signedUpEmails) == 0 {
		return errors.New("no sign-up was accepted")
	}
	messages := c.bed.Mail.ListMessages()
	for _, email := range c.signedUpEmails {
		if !slices.ContainsFunc(messages, func(message inbox.Message) bool { return message.To == email }) {
			return fmt.Errorf("no mail to %s", email)
		}
	}
	return nil
}

func (c *campus) checkPushes(ctx context.Context) error {
	isPushed := map[[2]string]bool{}
	for _, push := range c.bed.Gateway.ListPushes() {
		isPushed[[2]string{push.DeviceToken, push.Body}] = true
	}
	return c.forEachParticipant(func(_ context.Context, recipient *participant) error {
		for _, message := range listUnread(recipient) {
			if !isPushed[[2]string{recipient.ID.String(), message.Body}] {
				return fmt.Errorf("no push for sequence %d", message.Sequence)
			}
		}
		return nil
	})(ctx)
}

// checkOutbox ignores periodic jobs, which wait for their next run and have a unique key.
func (c *campus) checkOutbox(ctx context.Context) error {
	var jobCount int64
	if err := c.bed.DB.WithContext(ctx).Table("job_outbox").Where("unique_key IS NULL").Count(&jobCount).Error; err != nil {
		return err
	}
	if jobCount > 0 {
		return fmt.Errorf("%d jobs remain", jobCount)
	}
	return nil
}

func listUnread(recipient *participant) []apitypes.Message {
	return slices.DeleteFunc(slices.Clone(recipient.partner.acknowledged), func(message apitypes.Message) bool {
		return message.Sequence <= recipient.lastReadSequence
	})
}

func listMessageIDs(messages []apitypes.Message) (ids []uuid.UUID) {
	for _, message := range messages {
		ids = append(ids, message.ID)
	}
	return ids
}

func compareIDs(actual, expected []uuid.UUID) error {
	if !slices.Equal(actual, expected) {
		return fmt.Errorf("%d IDs differ in content or order from the %d acknowledged", len(actual), len(expected))
	}
	return nil
}
