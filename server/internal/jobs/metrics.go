package jobs

import (
	"context"
	"math"
	"time"

	"github.com/prometheus/client_golang/prometheus"
	"gorm.io/gorm"
)

const metricTimeout = 2 * time.Second

// NewOldestAgeGauge reports the age of the oldest job that is due or failing, and NaN in a database outage.
func NewOldestAgeGauge(db *gorm.DB) prometheus.Collector {
	return prometheus.NewGaugeFunc(prometheus.GaugeOpts{
		Name: "dogear_job_outbox_oldest_age_seconds",
		Help: "Age of the oldest job_outbox row that is due or has been attempted.",
	}, func() float64 {
		ctx, cancel := context.WithTimeout(context.Background(), metricTimeout)
		defer cancel()
		var ageSeconds float64
		err := db.WithContext(ctx).Raw(`
			SELECT greatest(0, extract(epoch FROM
				?::timestamptz - min(CASE WHEN attempt_count > 0 THEN created_at ELSE run_at END)))::float8
			FROM job_outbox`, db.NowFunc()).Scan(&ageSeconds).Error
		if err != nil {
			return math.NaN()
		}
		return ageSeconds
	})
}
