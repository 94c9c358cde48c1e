{% extends "layout.html" %}
{% from "controls.html" import render_checkboxes, render_error, render_select %}

{% block content %}
  <div class="row row-cards">
    <div class="col-lg-7">
      <form class="card" method="post" action="{{ url_for('admin:add_videos') }}">
        <div class="card-header"><h2 class="card-title">One video</h2></div>
        <div class="card-body">
          {{ csrf_input(request) }}
          {{ render_error(link_error) }}
          <div class="row g-3">
            <div class="col-12">
              <label class="form-label" for="link">YouTube link</label>
              <input class="form-control" id="link" name="link" value="{{ form.get('link', '') }}"
                     placeholder="https://www.youtube.com/watch?v=…" autocomplete="off" required>
            </div>
            <div class="col-md-4">{{ render_select("lang", "Language", languages, form.get("lang"), "As on YouTube") }}</div>
            <div class="col-md-4">{{ render_select("shelf", "Shelf", shelves, form.get("shelf"), "By its score") }}</div>
            <div class="col-md-4">
              <label class="form-label" for="score">Score (0 to 100)</label>
              <input class="form-control" id="score" name="score" value="{{ form.get('score', '') }}"
                     inputmode="decimal" placeholder="From its captions">
            </div>
            <div class="col-12">
              <div class="form-label">Topics</div>
              {{ render_checkboxes("topics", "Topics", topics, form.getlist("topics")) }}
            </div>
          </div>
        </div>
        <div class="card-footer text-end"><button class="btn btn-primary">Add video</button></div>
      </form>
    </div>
    <div class="col-lg-5">
      <form class="card" method="post" action="{{ url_for('admin:upload_csv') }}" enctype="multipart/form-data">
        <div class="card-header"><h2 class="card-title">Many videos</h2></div>
        <div class="card-body">
          {{ csrf_input(request) }}
          {{ render_error(csv_error) }}
          {% if table %}
            <div class="alert alert-success" role="status">
              Videos queued: {{ queued_count }}. Already known: {{ table.requests | length - queued_count }}.
            </div>
            {% if table.row_errors %}
              <div class="alert alert-warning d-block" role="alert">
                <strong>Rows left out: {{ table.row_errors | length }}</strong>
                <ul class="mb-0 ps-3 wrapped-text">
                  {% for message in table.row_errors %}<li>{{ message }}</li>{% endfor %}
                </ul>
              </div>
            {% endif %}
          {% endif %}
          <label class="form-label" for="file">CSV file</label>
          <input class="form-control" id="file" name="file" type="file" accept=".csv,.tsv,.txt" required>
          <p class="text-secondary mt-3 mb-2">Only the link column is needed. Up to 50,000 rows and 5 MB.</p>
          <pre class="mb-0 text-wrap">link,language,topics,shelf,score</pre>
        </div>
        <div class="card-footer text-end"><button class="btn">Upload CSV</button></div>
      </form>
    </div>
  </div>
{% endblock %}
