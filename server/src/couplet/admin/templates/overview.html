{% extends "layout.html" %}

{% macro render_total(label, count, view_key) %}
  <div class="col-6 col-lg-3">
    <a class="card card-link" href="{{ url_for('admin:list', key=view_key) }}">
      <div class="card-body">
        <div class="text-secondary">{{ label }}</div>
        <div class="h1 mb-0">{{ "{:,}".format(count) }}</div>
      </div>
    </a>
  </div>
{% endmacro %}

{% macro render_outcome(label, status, reason_counts={}) %}
  <tr><th scope="row">{{ label }}</th><td class="text-end">{{ "{:,}".format(progress.video_counts[status]) }}</td></tr>
  {% for reason, count in reason_counts | dictsort(by="value", reverse=true) %}
    <tr>
      <td class="ps-5 text-secondary">{{ reason }}</td>
      <td class="text-end text-secondary">{{ "{:,}".format(count) }}</td>
    </tr>
  {% endfor %}
{% endmacro %}

{% block content %}
  {% if backoff %}
    <div class="alert alert-warning" role="status">
      {{ backoff_reason }}. Imports resume by themselves at {{ backoff.resumes_at.strftime("%H:%M") }} UTC.
    </div>
  {% endif %}
  <div class="row row-cards">
    {{ render_total("In Discover", video_counts.values() | sum, "videos") }}
    {{ render_total("Flagged videos", flagged_count, "flagged") }}
    {{ render_total("Waiting to import", progress.video_counts["pending"], "imports") }}
    {{ render_total("AI jobs that failed", failed_ai_job_count, "ai-jobs") }}
    <div class="col-lg-8">
      <div class="card">
        <div class="card-header"><h2 class="card-title">Shelves</h2></div>
        <table class="table card-table table-sm">
          <thead>
            <tr>
              <th scope="col">Language</th>
              {% for _, shelf_name in shelves %}<th class="text-end" scope="col">{{ shelf_name }}</th>{% endfor %}
            </tr>
          </thead>
          <tbody>
            {% for lang, language_name in languages %}
              <tr>
                <th class="fw-normal" scope="row">{{ language_name }}</th>
                {% for shelf, _ in shelves %}
                  {% set count = video_counts.get((lang, shelf), 0) %}
                  <td class="text-end {{ 'fw-bold' if count else 'text-secondary' }}">{{ "{:,}".format(count) }}</td>
                {% endfor %}
              </tr>
            {% endfor %}
          </tbody>
        </table>
      </div>
    </div>
    <div class="col-lg-4">
      <div class="card">
        <div class="card-header"><h2 class="card-title">Imports so far</h2></div>
        <table class="table card-table">
          {{ render_outcome("Imported", "done") }}
          {{ render_outcome("Skipped", "skipped", progress.skip_counts) }}
          {{ render_outcome("Failed", "failed", progress.failure_counts) }}
          {{ render_outcome("Removed", "removed") }}
        </table>
      </div>
    </div>
  </div>
{% endblock %}
